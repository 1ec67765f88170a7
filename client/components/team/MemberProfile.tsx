import { isBookable } from '@nightjar/domain/model/member';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { dotted } from '@/components/common/dotted';
import { Facts } from '@/components/common/Facts';
import { IconButton } from '@/components/common/IconButton';
import { Identity } from '@/components/common/Identity';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useSession } from '@/hooks/useSession';
import { HoursSummary } from './HoursSummary';
import { DeactivateButton, DeactivatedBanner } from './MemberAccess';
import { MemberSheet } from './MemberSheet';
import { useMember } from './queries';
import { RemainingVisitsBanner } from './RemainingVisitsBanner';
import { TimeOffList } from './TimeOffList';

/** One member, for a screen of its own or the pane beside the list. */
export function MemberProfile({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useSession().member;
  const isAdmin = me.role === 'admin';
  const [editing, setEditing] = useState(false);
  const addTimeOff = () => navigation.navigate('TimeOffForm', { memberId: id });

  return (
    <QueryView query={useMember(id)}>
      {(member) => (
        <>
          <Identity
            name={member.name}
            colorIndex={member.colorIndex}
            description={dotted(
              t(`terms.role.${member.role}`),
              isBookable(member) && t('team.takesVisits'),
            )}
            action={
              isAdmin && (
                <IconButton icon="edit" label={t('team.edit')} onPress={() => setEditing(true)} />
              )
            }
          />
          {!member.active && <DeactivatedBanner member={member} canEdit={isAdmin} />}
          {!isBookable(member) && <RemainingVisitsBanner memberId={id} />}
          <Facts
            facts={[
              [t('team.field.email'), member.email],
              [t('team.field.licenceNumber'), member.licenceNumber],
            ]}
          />
          {isBookable(member) && <HoursSummary member={member} />}
          {member.active && (
            <Section
              title={t('team.timeOff.title')}
              action={
                <Button
                  variant="quiet"
                  icon="add"
                  label={t('team.timeOff.add')}
                  onPress={addTimeOff}
                />
              }
            >
              <TimeOffList
                memberId={id}
                empty={<Text tone="muted">{t('team.timeOff.none')}</Text>}
              />
            </Section>
          )}
          {isAdmin && member.active && id !== me.id && <DeactivateButton member={member} />}
          {editing && <MemberSheet member={member} onClose={() => setEditing(false)} />}
        </>
      )}
    </QueryView>
  );
}
