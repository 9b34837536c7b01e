import { useState } from 'react';

import { FormSettingSwitch } from '@/components/form/FormSettingSwitch';
import { ThankYouSheet } from '@/components/form/ThankYouSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { QuoteForm } from '@/types/api';

export function ThankYouSection({ quoteForm }: { quoteForm: QuoteForm }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionHeading title="After they send it" />
      <RowGroup>
        <ListRow
          icon="heart-outline"
          title="Thank-you text"
          subtitle={quoteForm.thankYouText}
          onPress={() => setIsEditing(true)}
        />
        <FormSettingSwitch
          setting="isAcknowledgementEnabled"
          icon="mail-outline"
          title="Email the thank-you"
          subtitle="Replies to it reach your inbox"
        />
      </RowGroup>
      {isEditing && <ThankYouSheet quoteForm={quoteForm} onClose={() => setIsEditing(false)} />}
    </>
  );
}
