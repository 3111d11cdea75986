import type { ReactElement } from 'react';

import { Card, OptionGroup, Section } from '../../components/ui';
import { usePreference } from '../../hooks/usePreference';
import { useTranslation } from '../../i18n';

export function AppearanceSection(): ReactElement {
  const { settings } = useTranslation();
  const [theme, setTheme] = usePreference('theme');
  const [language, setLanguage] = usePreference('language');
  return (
    <Section title={settings.sections.appearance}>
      <Card>
        <OptionGroup
          label={settings.theme.label}
          options={[
            { value: 'system', label: settings.theme.system, icon: 'phone-portrait-outline' },
            { value: 'light', label: settings.theme.light, icon: 'sunny-outline' },
            { value: 'dark', label: settings.theme.dark, icon: 'moon-outline' },
          ]}
          value={theme}
          onChange={setTheme}
        />
        <OptionGroup
          label={settings.language.label}
          options={[
            { value: 'system', label: settings.language.system },
            { value: 'ru', label: 'Русский' },
            { value: 'en', label: 'English' },
          ]}
          value={language}
          onChange={setLanguage}
        />
      </Card>
    </Section>
  );
}
