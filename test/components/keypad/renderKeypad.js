import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { AnswerField, Keypad, useAnswerEditor } from '../../../src/components/keypad';
import { ServicesProvider, SettingsProvider } from '../../../src/context';
import { createI18n } from '../../../src/locales';
import theme from '../../../src/styles/theme';
import { EXPRESSION_ITEM } from '../../editor/editorHelpers';
import { createFakeServices } from '../../fakes';

function AnswerForm({ item, status, isCompact, onCheck, onRender }) {
  const editor = useAnswerEditor(item);
  onRender();
  return (
    <>
      <AnswerField editor={editor} item={item} status={status} />
      <Keypad editor={editor} item={item} isCompact={isCompact} onCheck={() => onCheck(editor.getText())} />
    </>
  );
}

/** Renders a field with its keypad. onCheck receives the answer's text; onRender counts renders of their parent. */
export async function renderKeypad({ item = EXPRESSION_ITEM, language = 'en', haptics = true, ...formProps } = {}) {
  const services = createFakeServices({ settings: { language, haptics } });
  const callbacks = { onCheck: jest.fn(), onRender: jest.fn() };
  render(
    <ThemeProvider theme={theme}>
      <ServicesProvider services={services}>
        <SettingsProvider>
          <AnswerForm item={item} {...formProps} {...callbacks} />
        </SettingsProvider>
      </ServicesProvider>
    </ThemeProvider>,
  );
  await screen.findByRole('button', { name: '7' });
  return { ...callbacks, services, t: createI18n(language).t };
}
