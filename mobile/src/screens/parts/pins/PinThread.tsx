import { commentFormSchema, PAGE_SIZE, type PinComment } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.tsx';
import { FormField } from '../../../components/common/FormField.tsx';
import { Column } from '../../../components/common/Layout.tsx';
import type { MenuItem } from '../../../components/common/MoreMenu.tsx';
import { Panel } from '../../../components/common/Panel.tsx';
import { SubmitFooter } from '../../../components/common/SubmitFooter.tsx';
import { TextButton } from '../../../components/common/TextButton.tsx';
import { useFormDraft } from '../../../components/common/useFormDraft.tsx';
import { useRowLimit } from '../../../components/common/useRowLimit.tsx';
import { CommentBubble } from '../../../components/pins/CommentBubble.tsx';
import { useDraft } from '../../../hooks/useDraft.ts';
import { useWrite } from '../../../hooks/useWrite.ts';

interface EditorProps {
  comment: PinComment;
  onClose(): void;
}

function CommentEditor({ comment, onClose }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const update = useWrite('updateComment');
  const form = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: comment.body },
  });
  const draft = useDraft(`comment/${comment.id}`);
  const draftBanner = useFormDraft(form, draft);

  function closeEditor(): void {
    draft.clear();
    onClose();
  }

  const saveComment = form.handleSubmit(async ({ body }) => {
    const { id: commentId, pinId } = comment;
    const { ok } = await update.send({ pinId, commentId, body });
    if (ok) {
      closeEditor();
    }
  });
  return (
    <Panel>
      {draftBanner}
      <FormField
        autoFocus
        multiline
        control={form.control}
        name="body"
        limit="comment"
        label={t('pins.thread.edit')}
      />
      <SubmitFooter
        work={update}
        label={t('common.save')}
        onPress={saveComment}
      />
      <TextButton label={t('common.cancel')} onPress={closeEditor} />
    </Panel>
  );
}

interface EntryProps {
  comment: PinComment;
  isEditing: boolean;
  setEditing(isEditing: boolean): void;
}

function ThreadEntry({
  comment,
  isEditing,
  setEditing,
}: EntryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useWrite('deleteComment');
  const { id: commentId, pinId } = comment;
  if (isEditing) {
    return (
      <CommentEditor comment={comment} onClose={() => setEditing(false)} />
    );
  }
  const authorItems: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => setEditing(true),
    },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      confirm: {
        title: t('pins.thread.deleteTitle'),
        message: t('pins.thread.deleteMessage'),
      },
      onPress: () => deletion.send({ pinId, commentId }),
    },
  ];
  const reportItem: MenuItem = {
    icon: 'flag-outline',
    label: t('common.report'),
    onPress: () =>
      navigation.navigate('Report', { target: 'comment', targetId: commentId }),
  };
  return (
    <CommentBubble
      comment={comment}
      menuItems={comment.mine ? authorItems : [reportItem]}
    />
  );
}

interface Props {
  comments: PinComment[];
  /** The comments whose editor is open. The screen holds them for its leave guard. */
  editedIds: string[];
  setEditedIds: Dispatch<SetStateAction<string[]>>;
}

export function PinThread({
  comments,
  editedIds,
  setEditedIds,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { limit, showMoreButton } = useRowLimit(
    comments.length,
    t('pins.thread.title'),
    PAGE_SIZE,
  );
  if (comments.length === 0) {
    return <AppText colour="inkSoft">{t('pins.thread.empty')}</AppText>;
  }
  return (
    <Column gap="s">
      {comments.slice(0, limit).map(comment => (
        <ThreadEntry
          key={comment.id}
          comment={comment}
          isEditing={editedIds.includes(comment.id)}
          setEditing={isEditing =>
            setEditedIds(ids =>
              isEditing
                ? [...ids, comment.id]
                : ids.filter(id => id !== comment.id),
            )
          }
        />
      ))}
      {showMoreButton}
    </Column>
  );
}
