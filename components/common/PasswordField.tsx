import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A masked field with a show and hide button; pass `autoComplete="new-password"` to set one. */
export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      style={[fieldProps.style, !isVisible && Boolean(fieldProps.value) && styles.masked]}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          tone="muted"
          variant="plain"
        />
      }
    />
  );
}

// Sora's bullet is square.
const styles = StyleSheet.create({ masked: { fontFamily: 'System', letterSpacing: 2 } });
