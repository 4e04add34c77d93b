import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';

import { IconButton } from '@/components/common/Button';

export function BackButton() {
  const navigation = useNavigation();

  function navigateBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Sections', { screen: 'Feed' });
  }

  return <IconButton icon={ArrowLeft} label="Back" shortcut="close" onPress={navigateBack} />;
}
