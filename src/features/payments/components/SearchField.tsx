import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon, IconButton, TextField } from '../../../components/ui';

const LABEL = 'Search name or street';

/** The placeholder cannot wrap. */
const MAX_FONT_SCALE = 1.5;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export default function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={LABEL}
      placeholder={LABEL}
      isLabelHidden
      value={query}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      returnKeyType="search"
      leading={<Icon icon={Search} color="onSurfaceVariant" />}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="onSurfaceVariant"
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
    />
  );
}
