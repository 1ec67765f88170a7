import type { Member } from '@nightjar/domain/model/member';
import { Avatar } from '@/components/common/Avatar';

export const toMemberOption = ({ id, name, colorIndex }: Member) => ({
  value: id,
  label: name,
  leading: <Avatar name={name} colorIndex={colorIndex} size={36} />,
});
