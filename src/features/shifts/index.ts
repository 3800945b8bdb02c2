export { UnfinishedResults } from './components/UnfinishedResults';
export { useWalkAhead } from './hooks/useResultsWalk';
export { EditDayScreen } from './screens/EditDayScreen';
export { NoWorkScreen } from './screens/NoWorkScreen';
export { ResultsWalkScreen } from './screens/ResultsWalkScreen';
export { ShiftResultScreen } from './screens/ShiftResultScreen';
