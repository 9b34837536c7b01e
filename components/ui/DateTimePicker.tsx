import { useServices } from '@/context/ServicesContext';
import type { DateTimePickerProps } from '@/services/appServices';

/** Opens the platform's picker. A new `mode` or `title` opens a new one, for date-then-time flows. */
export function DateTimePicker(props: DateTimePickerProps) {
  const services = useServices();
  return <services.DateTimePicker key={`${props.mode}:${props.title}`} {...props} />;
}
