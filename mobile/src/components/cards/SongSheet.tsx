import { zodResolver } from '@hookform/resolvers/zod';
import { songSchema, type Song } from '@rackmates/core/models/cards';
import { MAX_SONG_TEXT_LENGTH } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Sheet } from '../ui';

const TOO_LONG_MESSAGE = `Use up to ${MAX_SONG_TEXT_LENGTH} characters.`;

interface SongSheetProps {
  song: Song;
  onChange: (song: Song) => void;
  onClose: () => void;
}

export function SongSheet({
  song: { songTitle, songArtist },
  onChange,
  onClose,
}: SongSheetProps): ReactElement {
  const defaultValues = { songTitle, songArtist };
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(songSchema),
    mode: 'onChange',
    defaultValues,
  });

  function saveSong(song: Song): void {
    onChange(song);
    onClose();
  }

  const submitSong = (): void => void handleSubmit(saveSong)();

  return (
    // Swiping the sheet away keeps what was typed.
    <Sheet
      title="What were you listening to?"
      onClose={() => saveSong(songSchema.safeParse(getValues()).data ?? defaultValues)}
    >
      <FormTextField
        control={control}
        name="songTitle"
        label="Song title"
        invalidMessage={TOO_LONG_MESSAGE}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('songArtist')}
      />
      <FormTextField
        control={control}
        name="songArtist"
        label="Artist"
        invalidMessage={TOO_LONG_MESSAGE}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitSong}
      />
      <Button label="Save song" onPress={submitSong} />
      {Boolean(songTitle || songArtist) && (
        <Button
          label="Remove song"
          variant="plain"
          onPress={() => saveSong({ songTitle: '', songArtist: '' })}
        />
      )}
    </Sheet>
  );
}
