import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, space, useLook } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';

interface Props {
  title: string;
  /** On Back, Escape or a touch outside. Left out, only the sheet's own buttons close it. */
  onClose?(): void;
  children: ReactNode;
}

/** A dialog at the foot of the screen, where a thumb reaches. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An open keyboard would cover the sheet.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      animationType={useLook().reducedMotion ? 'none' : 'fade'}
      onRequestClose={() => onClose?.()}
    >
      <View style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: insets.top + space.l }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose?.()}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            // Takes the initial keyboard focus, which would otherwise land on a destructive button.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + space.l },
            ]}
          >
            <AppText variant="heading" anyScript>
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: space.m, paddingTop: space.xl, paddingHorizontal: space.xl },
}));
