import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui/IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />;
}
