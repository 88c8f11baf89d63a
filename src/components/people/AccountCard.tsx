import { formatEmailForDisplay } from '@cavalletto/domain/people/names';
import type { Profile } from '@cavalletto/domain/people/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/common/useRecords';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FactGrid } from '../ui/FactGrid';
import { Row } from '../ui/Row';

export function AccountCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const programme = useRecord('programmes', profile.programmeId ?? undefined, 'never');
  return (
    <Card>
      <Row>
        <Avatar fullName={profile.fullName} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" aria-label={profile.email}>
            {formatEmailForDisplay(profile.email)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(profile.identitySubject ? 'people.account.signedIn' : 'people.account.notSignedIn')}
          </AppText>
        </View>
      </Row>
      {profile.role === 'student' && (
        <FactGrid
          columnCount={2}
          facts={[
            { label: t('people.fields.studentNumber'), value: profile.studentNumber ?? '—' },
            { label: t('people.fields.programme'), value: programme.data?.name ?? '—' },
          ]}
        />
      )}
      {!profile.isActive && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          message={t('people.account.deactivatedMessage')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
