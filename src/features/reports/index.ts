export { useReportAhead } from './hooks/useReports';
export { ReportsScreen } from './screens/ReportsScreen';
