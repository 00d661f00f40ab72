import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { usePageWidth } from '@/hooks/usePageWidth';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useSparePhoto } from '@/hooks/useSparePhoto';
import {
  pictureName,
  searchPictures,
  surePicture,
  type LibraryPicture,
} from '@/services/pictures/search';
import { FOLDERS, isIn } from '@/services/records/folders';
import { makeStyles, radius, space } from '@/theme';

import { PhotoButtons } from './PhotoButtons';
import { PictureLibrary } from './PictureLibrary';
import { PictureOption } from './PictureOption';

const LEAST_SIZE = 56;
/** A card's padding and its widest edge, on both sides. */
const CARD_INSET = 2 * (space.md + 2);
/** Far more than any label, so that a page of pasted text is never searched for. */
const LONGEST_SEARCH = 100;

const nameOf = (path: string): string =>
  pictureName(path) ?? (isIn(FOLDERS.inbox, path) ? 'your photo' : 'as saved');

/** The chosen picture is always among them, and choosing one of them leaves it where it is. */
function onOffer(
  chosen: string | null,
  kept: (string | null)[],
  matches: LibraryPicture[],
  most: number,
): LibraryPicture[] {
  const paths = [...new Set([...kept, ...matches.map(({ path }) => path)])].filter(
    (path) => path !== null,
  );
  if (chosen && !paths.slice(0, most).includes(chosen)) paths.unshift(chosen);
  return paths.slice(0, most).map((path) => ({ path, name: nameOf(path) }));
}

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  /** The text typed so far for the thing pictured. */
  label: string;
  title?: string;
  /** Leaves out the camera and the family's photos. */
  libraryOnly?: boolean;
}

/**
 * Chooses the picture whose path is one value of a form, inside a `Card`. For something that had
 * no picture, it follows the label until the parent makes a choice of their own.
 */
export function PictureField<Values extends FieldValues>({
  control,
  name,
  label,
  title = 'Picture',
  libraryOnly,
}: Props<Values>): ReactNode {
  const styles = useStyles();
  const { field, formState } = useController({ control, name });
  const value: string | null = field.value;
  const saved: string | null = get(formState.defaultValues, name, null);
  const picker = usePhotoPicker({ name, value, onChange: field.onChange });
  const [spare, change] = useSparePhoto({ name, value, onChange: field.onChange });
  const [browsing, setBrowsing] = useState(false);

  const room = usePageWidth() - CARD_INSET + space.sm;
  const count = Math.floor(room / (LEAST_SIZE + space.sm));
  const size = Math.floor(room / count - space.sm);
  const words = label.trim().slice(0, LONGEST_SEARCH);
  const sure = useMemo(() => (words ? surePicture(words) : null), [words]);
  const matches = useMemo(() => (words ? searchPictures(words, count - 1) : []), [words, count]);

  /** What the label last put in the field. Undefined once the parent has chosen. */
  const suggested = useRef<string | null | undefined>(sure);
  const follow = useEffectEvent((path: string | null) => {
    if (value !== suggested.current) suggested.current = undefined;
    if (saved || suggested.current === undefined || path === value) return;
    suggested.current = path;
    picker.replace(path);
  });
  useEffect(() => follow(sure), [sure]);

  function choose(path: string | null): void {
    suggested.current = undefined;
    change(path);
    setBrowsing(false);
  }

  const pictures = onOffer(value, [spare, saved], matches, count - 1);
  const hint = words ? 'No picture matches that yet.' : 'Pictures appear here as you type.';

  return (
    <Labelled label={title}>
      {pictures.length === 0 ? (
        <View style={[styles.waiting, { minHeight: size }]}>
          <Text size="small" tone="quiet" centered>
            {hint}
          </Text>
        </View>
      ) : (
        <Wrap role="radiogroup" aria-label={title}>
          {[...pictures, { path: null, name: 'none' }].map((picture) => (
            <PictureOption
              key={picture.path}
              {...picture}
              size={size}
              selected={picture.path === value}
              onPick={choose}
            />
          ))}
        </Wrap>
      )}
      <Button
        label="Picture library"
        kind="secondary"
        icon={Search}
        onPress={() => setBrowsing(true)}
      />
      {!libraryOnly && <PhotoButtons picker={picker} />}
      {browsing && (
        <PictureLibrary
          opensWith={matches.length > 0 ? words : ''}
          selected={value}
          onPick={choose}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  waiting: {
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: edge,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
