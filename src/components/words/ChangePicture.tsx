import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PictureLibrary } from '@/components/media/PictureLibrary';
import { PictureOption } from '@/components/media/PictureOption';
import { Wrap } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { searchPictures } from '@/services/pictures/search';
import type { OfferedWord } from '@/services/words/addMany';
import { space, target } from '@/theme';

const MATCHES = 5;

interface Props {
  word: OfferedWord;
  onPick(path: string | null): void;
  onClose(): void;
}

/** The closest pictures for a word, no picture at all, and the way to the whole library. */
export function ChangePicture({ word, onPick, onClose }: Props): ReactNode {
  const matches = searchPictures(word.label, MATCHES);
  const [browsing, setBrowsing] = useState(false);
  const library = (
    <PictureLibrary opensWith="" selected={word.imagePath} onPick={onPick} onClose={onClose} />
  );

  if (matches.length === 0 && !word.imagePath) return library;
  return (
    <Dialog
      title={`A picture for “${word.label}”`}
      buttons={[
        {
          label: 'Picture library',
          kind: 'secondary',
          icon: Search,
          onPress: () => setBrowsing(true),
        },
        { label: 'Cancel', kind: 'plain', onPress: onClose },
      ]}
      onClose={onClose}
    >
      <Wrap role="radiogroup" aria-label="Pictures" style={styles.options}>
        {[...matches, { path: null, name: 'none' }].map(({ path, name }) => (
          <PictureOption
            key={path}
            path={path}
            name={name}
            size={target.roomy}
            selected={path === word.imagePath}
            onPick={onPick}
          />
        ))}
      </Wrap>
      {/* iOS can open one modal from inside another, but not while another is closing. */}
      {browsing && library}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { justifyContent: 'center', marginVertical: space.sm },
});
