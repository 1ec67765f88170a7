import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/auth/Wordmark';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SignedInAs } from '@/components/more/SignedInAs';
import { PlanNotice } from '@/components/plan/PlanNotice';
import { useMenu, type MenuName } from './menu';
import { useMenuLink } from './useMenuLink';

const RAIL_WIDTH = 200;

function RailItem({ name, active }: { name: MenuName; active: boolean }) {
  const { label, icon, props } = useMenuLink(name, active);
  return (
    <Touchable
      {...props}
      className={`min-h-11 flex-row items-center gap-3 rounded-full px-3.5 ${active ? 'bg-brand-tint' : ''}`}
    >
      <Icon name={icon} size={22} color={active ? 'brand-deep' : 'muted'} />
      <Text variant="strong" tone={active ? 'brand' : 'muted'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

export function Rail({ active }: { active?: string }) {
  const { rail } = useMenu();
  const { top, bottom, left } = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      className="border-r border-grid bg-white"
      style={{
        width: RAIL_WIDTH + left,
        paddingLeft: left,
        paddingTop: top,
        paddingBottom: bottom,
      }}
    >
      <ScrollView contentContainerClassName="grow p-3">
        <View className="mb-4 px-2 py-2.5">
          <Wordmark size={32} />
        </View>
        {rail.map((name) => (
          <RailItem key={name} name={name} active={name === active} />
        ))}
        <View className="grow justify-end gap-3 px-1 pb-1 pt-4">
          <PlanNotice />
          <SignedInAs compact />
        </View>
      </ScrollView>
    </View>
  );
}
