import { useState, type ReactElement } from 'react';
import { parseTag } from '../../domain/village/tag';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { followClanByTag } from '../../store/clans/followThunks';
import { useAppDispatch } from '../../store/hooks';
import { AppButton } from '../Common/AppButton';
import { Sheet } from '../Common/Sheet';
import { TextField } from '../Common/TextField';

/** The game's Share button copies a link with the tag as a parameter. */
const LINK_TAG_PATTERN = /[?&]tag=(?:%23|#)?(\w+)/i;

export function FollowClanSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const [submitTag, isSubmitting] = useAsyncAction(async () => {
    const parsedTag = parseTag(LINK_TAG_PATTERN.exec(text)?.[1] ?? text);
    const problem = parsedTag.ok
      ? await dispatch(followClanByTag(parsedTag.tag))
      : parsedTag.message;
    setError(problem);
    if (problem === null) {
      onClose();
    }
  });

  function changeText(value: string): void {
    setText(value);
    setError(null);
  }

  return (
    <Sheet title="Follow a clan" onClose={onClose}>
      <TextField
        isInSheet
        label="Clan tag"
        placeholder="#2GQ8R2YP"
        hint="It is under the clan’s name in the game. A clan link works too."
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitTag}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AppButton label="Follow clan" isLoading={isSubmitting} onPress={submitTag} />
    </Sheet>
  );
}
