export { ArchivedCrewsScreen } from './screens/ArchivedCrewsScreen';
export { ChooseOperationScreen } from './screens/ChooseOperationScreen';
export { CrewDetailScreen } from './screens/CrewDetailScreen';
export { CrewsScreen } from './screens/CrewsScreen';
export { EditCrewScreen } from './screens/EditCrewScreen';
export { NewCrewScreen } from './screens/NewCrewScreen';
