import EcardProductScreen from './ecards/ecard-product-screen';
import EcardsScreen from './ecards/ecards-screen';
import MyCodesScreen from './ecards/my-codes-screen';
import ArticleScreen from './lifestyle/article-screen';
import LifestyleScreen from './lifestyle/lifestyle-screen';
import OpenedArticlesScreen from './lifestyle/opened-articles-screen';
import ScoresScreen from './scores/scores-screen';
import TvPlanScreen from './tv/tv-plan-screen';
import TvScreen from './tv/tv-screen';

export default {
  Article: ArticleScreen,
  EcardProduct: EcardProductScreen,
  Ecards: EcardsScreen,
  Lifestyle: LifestyleScreen,
  MyCodes: MyCodesScreen,
  OpenedArticles: OpenedArticlesScreen,
  Scores: ScoresScreen,
  Tv: TvScreen,
  TvPlan: TvPlanScreen,
};
