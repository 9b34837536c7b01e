import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveMessageTemplate } from '@/hooks/useMessageTemplates';
import type { MessageTemplate, MessageTemplateRequest } from '@/types/api';
import { FIRST_NAME_PLACEHOLDER } from '@/utils/messageTemplates';

const NEW_TEMPLATE = { title: '', body: `Hi ${FIRST_NAME_PLACEHOLDER}, ` };

interface MessageTemplateSheetProps {
  /** Omit it to create a template. */
  template?: MessageTemplate;
  onClose: () => void;
}

export function MessageTemplateSheet({ template, onClose }: MessageTemplateSheetProps) {
  const saveTemplate = useSaveMessageTemplate(template?.id);
  const { title, body } = template ?? NEW_TEMPLATE;
  const form = useForm<MessageTemplateRequest>({ defaultValues: { title, body } });
  const submitForm = useFormSubmit(form, (values) =>
    saveTemplate.mutateAsync(values).then(onClose),
  );

  return (
    <FormSheet
      title={template ? 'Edit saved reply' : 'New saved reply'}
      control={form.control}
      submitLabel="Save reply"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Name"
        placeholder="Price for a first visit"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label="Message"
        hint={`${FIRST_NAME_PLACEHOLDER} becomes the customer's first name.`}
      />
    </FormSheet>
  );
}
