export { BackupReminder } from './components/BackupReminder';
export { BackupSection } from './components/BackupSection';
export { RestoreProvider } from './components/RestoreProvider';
export { RecoveryScreen } from './screens/RecoveryScreen';
