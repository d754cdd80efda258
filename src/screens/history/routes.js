import HistoryScreen from './history-screen';
import MonthlySummaryScreen from './monthly-summary-screen';

export default { History: HistoryScreen, MonthlySummary: MonthlySummaryScreen };
