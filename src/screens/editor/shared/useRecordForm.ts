import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type Joi from 'joi';
import { useCallback, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { hasStatus, isTransientError } from '../../../api/errors';
import { showToast, type ToastOptions } from '../../../components/feedback/toast';
import { showServerErrors } from '../../../components/form/serverErrors';
import { useValidatedForm } from '../../../components/form/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';

import { listKeysChangedSince, mergeChanges, pickKeys } from './changes';

interface RecordFormOptions<Stored, Values extends FieldValues> {
  schema: Joi.ObjectSchema<Values>;
  /** The record to edit, or undefined to create one. Only its first value is read. */
  record: Stored | undefined;
  newValues: Values;
  toValues: (record: Stored) => Values;
  /** Returns the request's fields that only a create can set, named as the form's values are. */
  toCreateOptions?: (values: Values) => object;
  fetchRecord: (id: string) => Promise<Stored>;
}

/** Why the server answered a save with 409. The form then holds the merged values, unsaved. */
export type Conflict =
  /** Another editor saved first. `keys` are the fields that both changed. */
  | { cause: 'concurrentEdit'; keys: string[] }
  /** A create whose response was lost had succeeded. `keys` are the create options changed since. */
  | { cause: 'earlierCreate'; keys: string[] };

export interface RecordForm<Stored, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The version that the form's values are based on, whose `updatedAt` an update carries. */
  stored: Stored | undefined;
  /** The id that every attempt to create the record carries, so that a retry creates no second one. */
  newId: string;
  conflict: Conflict | undefined;
  acceptRemoteValues: () => void;
  /** Validates the form and runs `action`. A failure shows in the form, which keeps its values. */
  submitForm: (action: (values: Values) => unknown) => Promise<void>;
  /** Like `submitForm`, for an action that needs no valid values, such as deleting the record. */
  runAction: (action: () => unknown) => Promise<void>;
  /** Leaves the screen without asking to discard its changes. */
  closeForm: (toast: ToastOptions) => void;
  isClosing: boolean;
}

/** A form for a shared record. After a conflict it merges the stored version with what was typed. */
export function useRecordForm<Stored extends { id: string }, Values extends FieldValues>({
  schema,
  record,
  newValues,
  toValues,
  toCreateOptions = () => ({}),
  fetchRecord,
}: RecordFormOptions<Stored, Values>): RecordForm<Stored, Values> {
  const navigation = useNavigation();
  const [stored, setStored] = useState(record);
  const [newId] = useState(useServices().generateId);
  const [conflict, setConflict] = useState<Conflict>();
  const [isClosing, setIsClosing] = useState(false);
  const isRunningRef = useRef(false);
  /** The values of each save that failed in such a way that the server may have applied it. */
  const unconfirmedValuesRef = useRef<Values[]>([]);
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

  function rebaseForm(latest: Stored, values: Values) {
    form.reset(toValues(latest));
    replaceValues(values);
    setStored(latest);
  }

  async function mergeConcurrentEdit(base: Stored) {
    const latest = await fetchRecord(base.id);
    const merge = mergeChanges(toValues(base), form.getValues(), toValues(latest));
    rebaseForm(latest, merge.values);
    setConflict({ cause: 'concurrentEdit', keys: merge.conflictingKeys });
  }

  /** Any of the unconfirmed saves may be the one that was stored, so a change since any is kept. */
  async function mergeEarlierCreate() {
    const created = await fetchRecord(newId);
    const [earlierValues, values] = [unconfirmedValuesRef.current, form.getValues()];
    const options = toCreateOptions(values);
    const changedKeys = listKeysChangedSince(earlierValues, values).filter(
      (key) => !(key in options),
    );
    rebaseForm(created, { ...toValues(created), ...pickKeys(values, changedKeys) });
    const keys = listKeysChangedSince(earlierValues.map(toCreateOptions), options);
    setConflict({ cause: 'earlierCreate', keys });
  }

  async function handleFailure(error: unknown) {
    const showError = (cause: unknown) => showServerErrors(form, cause);
    // `EditorSession` reports a 401.
    if (hasStatus(error, 401)) return;
    if (!hasStatus(error, 409)) return showError(error);
    await (stored ? mergeConcurrentEdit(stored) : mergeEarlierCreate()).catch(showError);
  }

  async function runAction(action: () => unknown) {
    const submittedValues = structuredClone(form.getValues());
    // A failure's notice shows only while the keyboard is closed.
    Keyboard.dismiss();
    setConflict(undefined);
    try {
      await action();
    } catch (error) {
      if (isTransientError(error)) unconfirmedValuesRef.current.push(submittedValues);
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
    newId,
    conflict,
    acceptRemoteValues() {
      replaceValues({ ...form.getValues(), ...pickKeys(initialValues, conflict?.keys ?? []) });
      setConflict({ cause: 'concurrentEdit', keys: [] });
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
