import ScoresScreen from './scores/scores-screen';

export default { Scores: ScoresScreen };
