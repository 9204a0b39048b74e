import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { AppText } from '../../../components/common/AppText.tsx';
import { FocusTarget } from '../../../components/common/FocusTarget.tsx';
import { IconButton } from '../../../components/common/IconButton.tsx';
import { Row } from '../../../components/common/Layout.tsx';
import { TextButton } from '../../../components/common/TextButton.tsx';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { selectNearbyOrigin } from '../../../store/position/slice.ts';
import { space } from '../../../styles/theme.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import { useIsLargeText } from '../../../utils/useIsLargeText.ts';

interface Props {
  title: string;
  /** True while a place or area search replaces the recommendations. */
  canReset: boolean;
  onReset(): void;
}

export function HomeTitle({ title, canReset, onReset }: Props): ReactNode {
  const { t } = useTranslation();
  const { focusView } = useSurroundings();
  const heading = useRef<View>(null);
  const hasPosition = useAppSelector(selectNearbyOrigin) !== null;
  const isLargeText = useIsLargeText();
  // With large text, a text button wraps to a second row and pushes the cards' verdicts out of view.
  const ResetButton = isLargeText ? IconButton : TextButton;

  function resetSearch(): void {
    onReset();
    // The pressed button unmounts.
    if (heading.current) {
      focusView(heading.current);
    }
  }

  return (
    <Row wrap gap="xs">
      <FocusTarget
        ref={heading}
        role="heading"
        aria-level={1}
        style={styles.heading}
      >
        <AppText variant="label">{title}</AppText>
      </FocusTarget>
      {canReset && (
        <ResetButton
          icon={hasPosition && !isLargeText ? 'crosshairs-gps' : 'close'}
          label={t(hasPosition ? 'map.strip.nearMe' : 'map.strip.clear')}
          onPress={resetSearch}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    minWidth: '55%',
    paddingVertical: space.xs,
  },
});
