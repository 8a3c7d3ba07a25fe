import type { ReactNode } from 'react';
import { FeColorMatrix, Filter, Image, Svg } from 'react-native-svg';

/** An SVG filter, because iOS ignores the `grayscale` style filter. */
export function GrayscalePhoto({ uri }: { uri: string }): ReactNode {
  return (
    <Svg width="100%" height="100%">
      <Filter id="grayscale">
        <FeColorMatrix type="saturate" values="0" />
      </Filter>
      <Image
        href={{ uri }}
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        filter="url(#grayscale)"
      />
    </Svg>
  );
}
