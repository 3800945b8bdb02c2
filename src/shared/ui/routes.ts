import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/dates';

export type Routes = {
  Tabs: undefined;
  ChooseOperation: undefined;
  NewCrew: { operationId: string } | { copyOf: string };
  CrewDetail: { crewId: string };
  EditCrew: { crewId: string };
  ArchivedCrews: undefined;
  ShiftResult: { crewId: string; date?: LocalDate };
  ResultsWalk: undefined;
  NoWork: undefined;
  History: { crewId: string };
  SavedDay: { dayId: string };
  EditDay: { dayId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Navigation = ScreenProps<keyof Routes>['navigation'];
