import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { createTorqueActionSchema } from '@domain/forms/actionForm';
import {
  createWrench,
  createWrenchSetting,
  getWrenchValues,
  meetsRequirement,
  suggestWrenchValues,
} from '@domain/torqueRun/wrench';
import { formatTorqueInput } from '@domain/units';
import { usePreferences } from '@hooks/usePreferences';
import { useTorqueRun } from '@hooks/useTorqueRun';
import { MissingLightScreen } from '@screens/App/LightDetail/MissingLightScreen';
import { NoteField } from '@screens/App/Records/fields/NoteField';
import { DiscardDialog } from '@screens/App/Records/form/DiscardDialog';
import { useDiscardPrompt } from '@screens/App/Records/form/useDiscardPrompt';
import { useFormScroll } from '@screens/App/Records/form/useFormScroll';
import { Screen } from '@screens/Screen';

import { useRememberedWrench } from './useRememberedWrench';
import { useRunCommands } from './useRunCommands';
import { WrenchCard } from './WrenchCard';
import { WrenchValueFields } from './WrenchValueFields';

function getSettingValues(setting, light, torqueUnit) {
  if (!meetsRequirement(setting, light)) return suggestWrenchValues(light, torqueUnit);
  return { torque: formatTorqueInput(setting.torqueNm, torqueUnit), boltsChecked: setting.boltsChecked };
}

function ValueForm({ run, isRecord }) {
  const { t } = useTranslation('torqueRun');
  const navigation = useNavigation();
  const { torqueUnit } = usePreferences();
  const { runCommand } = useRunCommands(run);
  const { rememberWrench } = useRememberedWrench();
  const scrollRef = useFormScroll();
  // Saving advances the run while this screen is still closing.
  const [light] = useState(run.route[run.currentIndex]);
  const [isSaved, setIsSaved] = useState(false);

  async function saveValues(commands, values) {
    if (isSaved || run.route[run.currentIndex]?.id !== light.id) return;
    const setting = createWrenchSetting(values, light, torqueUnit);
    if (isRecord) {
      await commands.recordTorque({ ...setting, note: values.note.trim() });
    } else {
      const wrench = createWrench(values);
      await rememberWrench(wrench);
      await commands.setWrench({ wrench, setting });
    }
    setIsSaved(true);
  }

  const formik = useFormik({
    initialValues: {
      ...getSettingValues(run.state.setting, light, torqueUnit),
      ...(isRecord ? { torque: '', note: '' } : getWrenchValues(run.state.wrench)),
    },
    validationSchema: createTorqueActionSchema(torqueUnit),
    onSubmit: (values) => runCommand((commands) => saveValues(commands, values)),
  });
  const discardPrompt = useDiscardPrompt({ hasUnsavedChanges: formik.dirty && !isSaved });
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saveButton = (
    <Button
      icon="check"
      label={t(isRecord ? 'saveValue' : 'wrench.isSet')}
      onPress={() => formik.handleSubmit()}
    />
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t(isRecord ? 'otherValue' : 'wrench.set')}
        subtitle={light.code}
        scrollRef={scrollRef}
        footer={saveButton}
      >
        <WrenchValueFields
          light={light}
          label={isRecord ? undefined : t('wrench.setting')}
          autoFocus={isRecord}
        />
        {isRecord ? <NoteField /> : <WrenchCard previousId={run.state.wrench.wrenchId} />}
      </Screen>
      {discardPrompt && <DiscardDialog onConfirm={discardPrompt.confirm} onClose={discardPrompt.dismiss} />}
    </FormikProvider>
  );
}

/** With `purpose` 'record' it saves one torque of another value; with 'setting' it changes the wrench setting. */
export function TorqueRunValueScreen({ route }) {
  const run = useTorqueRun(route.params.airportId);
  return run ? <ValueForm run={run} isRecord={route.params.purpose === 'record'} /> : <MissingLightScreen />;
}
