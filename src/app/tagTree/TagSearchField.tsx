import Search from 'lucide-react-native/icons/search';

import { TextField, type TextFieldProps } from '@/components/common/TextField';

export function TagSearchField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>) {
  return (
    <TextField
      {...props}
      label="Search tags"
      placeholder="Search tags"
      icon={Search}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      isFlexible
    />
  );
}
