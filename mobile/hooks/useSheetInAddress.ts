import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';

/** The state of a sheet that a link can open, as `?sheet=name`. */
export function useSheetInAddress(name: string): [isOpen: boolean, setOpen: (isOpen: boolean) => void] {
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return [sheet === name, (isOpen) => navigation.setParams({ sheet: isOpen ? name : undefined })];
}
