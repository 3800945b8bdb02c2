export { useHistoryAhead } from './hooks/useHistory';
export { HistoryScreen } from './screens/HistoryScreen';
export { SavedDayScreen } from './screens/SavedDayScreen';
