import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type Joi from 'joi';
import { useCallback, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { hasStatus } from '../../../api/errors';
import { showToast, type ToastOptions } from '../../../components/feedback/toast';
import { showServerErrors } from '../../../components/form/serverErrors';
import { useValidatedForm } from '../../../components/form/useValidatedForm';

import { mergeChanges, pickKeys } from './changes';

interface RecordFormOptions<Stored, Values extends FieldValues> {
  schema: Joi.ObjectSchema<Values>;
  /** The record to edit, or undefined to create one. Only its first value is read. */
  record: Stored | undefined;
  newValues: Values;
  toValues: (record: Stored) => Values;
  fetchRecord: (id: string) => Promise<Stored>;
}

export interface RecordForm<Stored, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The version that the form's values are based on, whose `updatedAt` an update carries. */
  stored: Stored | undefined;
  /** After a conflict, the fields that both editors changed. Otherwise undefined. */
  conflictingKeys: string[] | undefined;
  acceptRemoteValues: () => void;
  /** Validates the form and runs `action`. A failure shows in the form, which keeps its values. */
  submitForm: (action: (values: Values) => unknown) => Promise<void>;
  /** Like `submitForm`, for an action that needs no valid values, such as deleting the record. */
  runAction: (action: () => unknown) => Promise<void>;
  /** Leaves the screen without asking to discard its changes. */
  closeForm: (toast: ToastOptions) => void;
  isClosing: boolean;
}

/** A form for a shared record. After a conflict it merges the other editor's changes in. */
export function useRecordForm<Stored extends { id: string }, Values extends FieldValues>({
  schema,
  record,
  newValues,
  toValues,
  fetchRecord,
}: RecordFormOptions<Stored, Values>): RecordForm<Stored, Values> {
  const navigation = useNavigation();
  const [stored, setStored] = useState(record);
  const [conflictingKeys, setConflictingKeys] = useState<string[]>();
  const [isClosing, setIsClosing] = useState(false);
  const isRunningRef = useRef(false);
  const initialValues = stored ? toValues(stored) : newValues;
  const form = useValidatedForm(schema, initialValues as DefaultValues<Values>);

  // An effect, so that the discard guard is off before the screen is removed.
  useFocusEffect(
    useCallback(() => {
      if (isClosing) navigation.goBack();
    }, [isClosing, navigation]),
  );

  function replaceValues(values: Values) {
    form.reset(values, { keepDefaultValues: true });
  }

  async function mergeLatestVersion(base: Stored) {
    const latest = await fetchRecord(base.id);
    const merge = mergeChanges(toValues(base), form.getValues(), toValues(latest));
    form.reset(toValues(latest));
    replaceValues(merge.values);
    setStored(latest);
    setConflictingKeys(merge.conflictingKeys);
  }

  async function handleFailure(error: unknown) {
    const showError = (cause: unknown) => showServerErrors(form, cause);
    // `EditorSession` reports a 401.
    if (hasStatus(error, 401)) return;
    if (stored && hasStatus(error, 409)) await mergeLatestVersion(stored).catch(showError);
    else showError(error);
  }

  async function runAction(action: () => unknown) {
    // A failure's notice shows only while the keyboard is closed.
    Keyboard.dismiss();
    setConflictingKeys(undefined);
    try {
      await action();
    } catch (error) {
      await handleFailure(error);
    }
  }

  /** Ignores a call while another is running, since rows and notices submit as well as buttons. */
  async function submitForm(action: (values: Values) => unknown) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await form.handleSubmit((values) => runAction(() => action(values)))();
    isRunningRef.current = false;
  }

  return {
    form,
    stored,
    conflictingKeys,
    acceptRemoteValues() {
      replaceValues({ ...form.getValues(), ...pickKeys(initialValues, conflictingKeys ?? []) });
      setConflictingKeys([]);
    },
    submitForm,
    runAction,
    closeForm(toast) {
      showToast(toast);
      setIsClosing(true);
    },
    isClosing,
  };
}
