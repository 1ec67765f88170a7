import { useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { colors } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { PlanNotice } from '@/components/plan/PlanNotice';
import { useMenu, type MenuName } from './menu';
import { useMenuLink } from './useMenuLink';

function BarItem({ name, active }: { name: MenuName; active: boolean }) {
  const { label, icon, props } = useMenuLink(name, active);
  const [scale] = useState(() => new Animated.Value(1));
  const animateScale = (toValue: number) =>
    Animated.spring(scale, { toValue, useNativeDriver: Platform.OS !== 'web' }).start();

  return (
    <Touchable
      {...props}
      onPressIn={() => animateScale(1.15)}
      onPressOut={() => animateScale(1)}
      className="min-h-16 max-w-32 flex-1 items-center justify-center gap-0.5 pt-1"
    >
      {active && <View className="absolute top-0 h-1 w-12 rounded-b-full bg-brand" />}
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon name={icon} size={24} color={active ? 'brand' : 'muted'} />
      </Animated.View>
      <Text
        variant="captionStrong"
        tone={active ? 'brand' : 'muted'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomBar({ active }: { active?: string }) {
  const { bar } = useMenu();
  const { bottom } = useSafeAreaInsets();
  const marked = bar.find((name) => name === active) ?? 'More';

  return (
    <View className="bg-white">
      <PlanNotice onlyUrgent className="mx-4 my-2" />
      <View
        role="navigation"
        className="flex-row justify-center rounded-t-3xl bg-white px-2"
        style={{ paddingBottom: bottom, boxShadow: `0 -3px 10px ${colors.ink}1F` }}
      >
        {bar.map((name) => (
          <BarItem key={name} name={name} active={name === marked} />
        ))}
      </View>
    </View>
  );
}
