import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { FieldError } from '@components/molecules/FieldError';
import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { createTorqueActionSchema } from '@domain/forms/actionForm';
import { TORQUE_RUN_KIND } from '@domain/torqueRun/runState';
import {
  createWrench,
  createWrenchSetting,
  getWrenchValues,
  suggestWrenchValues,
} from '@domain/torqueRun/wrench';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { usePreferences } from '@hooks/usePreferences';
import { useFormScroll } from '@screens/App/Records/form/useFormScroll';
import { Screen } from '@screens/Screen';

import { useRememberedWrench } from '../useRememberedWrench';
import { WrenchCard } from '../WrenchCard';
import { WrenchValueFields } from '../WrenchValueFields';
import { FirstLightCard } from './FirstLightCard';
import { ScopeCard } from './ScopeCard';
import { useRunRoute } from './useRunRoute';

/** The wrench's values follow the first light's requirement; its id and date are the user's last ones. */
function useSetupForm({ airportId, since, route }) {
  const { progress } = useRuntime();
  const { torqueUnit } = usePreferences();
  const { rememberedWrench, rememberWrench } = useRememberedWrench();
  const { lights, scope, startIndex, isReversed } = route;

  const startRun = useCommand(async (values) => {
    const wrench = createWrench(values);
    await rememberWrench(wrench);
    await progress.startProgress({
      kind: TORQUE_RUN_KIND,
      airportId,
      setup: { lightIds: lights.map((light) => light.id), since, scope, startIndex },
      state: { isReversed, wrench, setting: createWrenchSetting(values, lights[startIndex], torqueUnit) },
    });
  });

  const { torque, boltsChecked } = suggestWrenchValues(lights[startIndex], torqueUnit);
  const formik = useFormik({
    initialValues: { torque, boltsChecked, ...getWrenchValues(rememberedWrench) },
    validationSchema: createTorqueActionSchema(torqueUnit),
    onSubmit: startRun.run,
  });
  const { setFieldValue } = formik;
  useEffect(() => {
    setFieldValue('torque', torque, false);
  }, [setFieldValue, torque]);
  useEffect(() => {
    setFieldValue('boltsChecked', boltsChecked, false);
  }, [setFieldValue, boltsChecked]);

  return { formik, startError: startRun.error, rememberedId: rememberedWrench?.wrenchId };
}

export function SetupForm({ airportId, selection }) {
  const { t } = useTranslation('torqueRun');
  const getErrorMessage = useErrorMessage();
  const scrollRef = useFormScroll();
  const route = useRunRoute(selection);
  const { formik, startError, rememberedId } = useSetupForm({ airportId, since: selection.since, route });
  const footer = (
    <>
      {startError && <Notice tone="danger" message={getErrorMessage(startError)} />}
      {formik.submitCount > 0 && !formik.isValid && <FieldError message={t('setup.invalid')} />}
      <Button
        icon="play"
        label={t('setup.submit', { count: route.lights.length })}
        onPress={() => formik.handleSubmit()}
      />
    </>
  );
  return (
    <FormikProvider value={formik}>
      <Screen
        title={t('title')}
        subtitle={t('setup.subtitle')}
        navigationIcon="close"
        scrollRef={scrollRef}
        footer={footer}
      >
        <ScopeCard dueLights={selection.dueLights} route={route} isFiltered={selection.isFiltered} />
        <FirstLightCard route={route} />
        <WrenchValueFields light={route.lights[route.startIndex]} label={t('wrench.setting')} />
        <WrenchCard previousId={rememberedId} />
      </Screen>
    </FormikProvider>
  );
}
