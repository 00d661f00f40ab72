import { Image } from 'expo-image';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useBurrow } from '@/hooks/useBurrow';
import { libraryAsset } from '@/services/pictures/paths';
import { radius } from '@/theme';

import { Drawing } from './Drawing';

interface Props {
  /** A library picture, or a file in the private folder. */
  path: string;
  size: number;
  round?: boolean;
  /** Only for a picture that no label beside it names. */
  label?: string;
}

function useFileUri(path: string): string | undefined {
  const { files } = useBurrow().device;
  const uri = useMemo(() => files.uri(path), [files, path]);
  const [awaited, setAwaited] = useState<string>();
  useEffect(() => {
    if (typeof uri !== 'string') uri.then(setAwaited, () => {});
  }, [uri]);
  return typeof uri === 'string' ? uri : awaited;
}

function Bitmap({
  source,
  size,
  label,
  corner,
}: Props & { source?: string | number; corner?: number }): ReactNode {
  return (
    <Image
      source={source}
      contentFit="contain"
      loading="eager"
      // The disk cache would keep a copy of a photo after the parent has deleted it.
      cachePolicy="memory"
      autoplay={false}
      // Otherwise iOS decodes an imported picture at its full size, however small the tile.
      enforceEarlyResizing={typeof source === 'string'}
      accessible={!!label}
      accessibilityLabel={label ?? ''}
      style={{ width: size, height: size, borderRadius: corner }}
    />
  );
}

function Photo(props: Props): ReactNode {
  const uri = useFileUri(props.path);
  return <Bitmap {...props} source={uri} corner={props.round ? radius.pill : radius.sm} />;
}

export const Picture = memo(function Picture(props: Props): ReactNode {
  const asset = libraryAsset(props.path);
  if (asset !== undefined) return <Bitmap {...props} source={asset} />;
  const Stored = props.path.endsWith('.svg') ? Drawing : Photo;
  return <Stored key={props.path} {...props} />;
});
