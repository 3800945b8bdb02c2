import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '../routes';

export const useAppNavigation = useNavigation<Navigation>;
