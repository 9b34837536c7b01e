import { openBrowserAsync } from 'expo-web-browser';

import { CustomFieldsSection } from '@/components/form/CustomFieldsSection';
import { FixedFieldsSection } from '@/components/form/FixedFieldsSection';
import { FormSettingSwitch } from '@/components/form/FormSettingSwitch';
import { ThankYouSection } from '@/components/form/ThankYouSection';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useQuoteForm } from '@/hooks/useQuoteForm';

/** Each edit is saved on its own, so the preview always shows what customers see. */
export function FormEditorScreen() {
  const query = useQuoteForm();
  return (
    <Screen header={<StackHeader title="Form editor" />}>
      <QueryContent query={query}>
        {(quoteForm) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <FixedFieldsSection />
              <CustomFieldsSection quoteForm={quoteForm} />
              <RowGroup>
                <FormSettingSwitch
                  setting="isPhotoUploadEnabled"
                  icon="camera-outline"
                  title="Ask for photos"
                  subtitle="Up to 5 with each request"
                />
              </RowGroup>
              <ThankYouSection quoteForm={quoteForm} />
            </ScrollContent>
            <ScreenFooter>
              <Button
                icon="eye-outline"
                label="Preview form"
                onPress={() => openBrowserAsync(quoteForm.shareUrl)}
              />
            </ScreenFooter>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
