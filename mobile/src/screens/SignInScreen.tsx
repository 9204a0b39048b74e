import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { Button } from '../components/common/Button.tsx';
import { IconDisc } from '../components/common/IconDisc.tsx';
import { Column } from '../components/common/Layout.tsx';
import { ListRow } from '../components/common/ListRow.tsx';
import { Logo } from '../components/common/Logo.tsx';
import { useAppSelector } from '../hooks/useStore.ts';
import { createStyles, ROUND_FONT, space } from '../styles/theme.ts';
import type { ScreenProps } from '../utils/routes.ts';

const PROMISES = [
  { key: 'suits', icon: 'wheelchair-accessibility' },
  { key: 'warns', icon: 'volume-high' },
  { key: 'together', icon: 'account-group' },
] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const expired = useAppSelector(
    ({ session }) => session.status === 'signedOut' && session.expired,
  );
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        {expired && (
          <Banner
            tone="caution"
            icon="account-clock-outline"
            text={t('signIn.lapsed')}
          />
        )}
        <Column gap="m" style={styles.brand}>
          <Logo size={104} />
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={styles.wordmark}
          >
            {t('common.appName')}
          </AppText>
          <AppText colour="inkSoft" centred>
            {t('signIn.tagline')}
          </AppText>
        </Column>
        <Column>
          {PROMISES.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`signIn.promise.${key}.title`)}
              details={[t(`signIn.promise.${key}.text`)]}
              leading={<IconDisc icon={icon} size={48} />}
            />
          ))}
        </Column>
      </ScrollView>
      <Column style={styles.footer}>
        <Button
          large
          icon="email-outline"
          label={t('signIn.start')}
          onPress={() => navigation.navigate('Email')}
        />
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    gap: space.xxl,
    padding: space.xxl,
    paddingBottom: space.m,
  },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  wordmark: { ...ROUND_FONT, fontSize: 38, lineHeight: 48 },
}));
