import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows a section and closes any screens above it. */
export function useOpenSection() {
  const navigation = useNavigation();
  return (section: ReactNavigation.RootParamList['Sections']) =>
    navigation.navigate('Sections', section, { pop: true });
}
