import { Component, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useBurrow } from '@/hooks/useBurrow';

/** A drawing that throws leaves a blank, and its tile goes on speaking. */
class BlankOnError extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/** An imported SVG. On iOS, expo-image would drop or distort some of its paths. */
export function Drawing({
  path,
  size,
  label,
}: {
  path: string;
  size: number;
  label?: string;
}): ReactNode {
  const { device, noteFault } = useBurrow();
  const [xml, setXml] = useState<string | null>(null);
  useEffect(() => void device.files.readText(path).then(setXml, () => {}), [device, path]);

  const box = { width: size, height: size };
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[box, { overflow: 'hidden', pointerEvents: 'none' }]}
    >
      <BlankOnError>
        <SvgXml xml={xml} override={box} onError={(error) => noteFault('photo', error)} />
      </BlankOnError>
    </View>
  );
}
