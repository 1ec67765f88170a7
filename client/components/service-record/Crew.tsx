import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useMemberLookup } from '@/components/team/queries';

/** Who goes on a visit, the lead first. */
export function Crew({ visit }: { visit: Visit }) {
  const findMember = useMemberLookup();
  const crew = crewOf(visit).flatMap((id) => findMember(id) ?? []);

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {crew.map(({ id, name, colorIndex }) => (
        <View key={id} className="max-w-full flex-row items-center gap-1.5">
          <Avatar name={name} colorIndex={colorIndex} size={24} />
          <Text variant="small" className="shrink">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
