import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BannerCard, Button, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import { InviteCode } from '../InviteCode';
import { openCoupon, openNewCoupon } from '../navigation';
import type { OrganizerDashboard } from '../queries';
import { useShareInvite } from '../useShareInvite';
import { OnboardingStep } from './OnboardingStep';

/** Inviting comes first, because a member does not receive coupons published before they joined. */
export function Onboarding({ dashboard }: { dashboard: OrganizerDashboard }): ReactElement {
  const { t } = useTranslation();
  const {
    inviteCode,
    memberCount,
    nextMatchday,
    drafts: [draft],
  } = dashboard;
  const leagueName = useCurrentLeague().name;
  const shareInvite = useShareInvite(inviteCode);
  const isOnlyMember = memberCount === 1;
  return (
    <>
      <BannerCard>
        <Text variant="overline">{t('organizer.onboarding.title')}</Text>
        <Text variant="title">{leagueName}</Text>
        <Badge
          className="mt-1"
          icon="people-outline"
          label={t('organizer.onboarding.memberCount', { count: memberCount })}
        />
      </BannerCard>
      <OnboardingStep
        stepNumber={1}
        title={t('organizer.onboarding.inviteTitle')}
        message={t('organizer.onboarding.inviteMessage')}
        isCurrent={isOnlyMember}
      >
        <InviteCode inviteCode={inviteCode} withShareButton={false} />
        <Button
          variant={isOnlyMember ? 'primary' : 'secondary'}
          icon="share-outline"
          label={t('organizer.onboarding.invite')}
          onPress={shareInvite}
        />
      </OnboardingStep>
      <OnboardingStep
        stepNumber={2}
        title={t('organizer.onboarding.publishTitle')}
        message={t('organizer.onboarding.publishMessage')}
        isCurrent={!isOnlyMember}
      >
        <Button
          variant={isOnlyMember ? 'secondary' : 'primary'}
          icon={draft ? 'create-outline' : 'add'}
          label={
            draft
              ? t('organizer.onboarding.resumeDraft')
              : t('organizer.prepareMatchday', { matchday: nextMatchday })
          }
          onPress={draft ? () => openCoupon(draft) : openNewCoupon}
        />
      </OnboardingStep>
    </>
  );
}
