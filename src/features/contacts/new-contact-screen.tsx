import { ContactForm } from './contact-form';

export function NewContactScreen() {
  return <ContactForm />;
}
