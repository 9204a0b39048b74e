import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { LARGE_TARGET_SIZE, space } from '../../styles/theme.ts';
import { useInView, useSurroundings } from '../../utils/surroundings.ts';
import { useCloseScreen } from '../../utils/useCloseScreen.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from './AppText.tsx';
import { FocusTarget } from './FocusTarget.tsx';
import { IconButton } from './IconButton.tsx';
import { Row } from './Layout.tsx';

export interface PageHeaderProps {
  title: string;
  /** A tab or a first screen, with nothing to go back to. */
  root?: boolean;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** Leaves the focus to a field of the page that asks for it. */
  fieldFocused?: boolean;
}

export function PageHeader({
  title,
  root,
  actions,
  fieldFocused,
}: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { focusView } = useSurroundings();
  const heading = useRef<View>(null);
  const inView = useInView();
  const isLargeText = useIsLargeText();

  // A screen reader or switch user starts each page from its top.
  useEffect(() => {
    if (inView && !fieldFocused && heading.current) {
      return focusView(heading.current);
    }
  }, [focusView, inView, fieldFocused]);

  return (
    <Row gap="xs" style={[styles.bar, root && styles.root]}>
      {!root && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={closeScreen}
        />
      )}
      <FocusTarget
        ref={heading}
        role="heading"
        aria-level={1}
        style={styles.heading}
      >
        <AppText
          role={undefined}
          aria-level={undefined}
          variant="title"
          style={(!root || isLargeText) && styles.compactTitle}
        >
          {title}
        </AppText>
      </FocusTarget>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: LARGE_TARGET_SIZE, padding: space.xs },
  root: { paddingLeft: space.l, paddingTop: space.m },
  heading: { flex: 1 },
  compactTitle: { fontSize: 18, lineHeight: 24 },
});
