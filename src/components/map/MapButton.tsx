import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { FlatIconButton } from '../ui/IconButton';

export function MapButtonGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="rounded-[14px] border border-edge bg-surface/90">{children}</View>;
}

/** A button on a map: flatter than `IconButton`, so that it does not compete with the route. */
export function MapButton(props: ComponentProps<typeof FlatIconButton>): ReactNode {
  return (
    <MapButtonGroup>
      <FlatIconButton iconSize={20} {...props} />
    </MapButtonGroup>
  );
}
