import { type ReactNode, useState } from "react";

import { PromptDialog } from "@/components/form/promptDialog";
import { staleDaysInputSchema } from "@/domain/input/settingsInput";
import { settingsSchema } from "@/domain/model/settings";
import { useDiaryActions, useSettings } from "@/store/hooks";

import { SettingsRow, type SettingsTaskProps } from "./settingsRow";

const CURRENCY_PRESETS = ["$", "€", "£", "¥", "₹", "₩", "kr", "zł", "R$", "CHF"];
const STALE_DAYS_PRESETS = ["14", "30", "60", "90"];

export const CurrencyRow = ({ task }: SettingsTaskProps): ReactNode => {
  const { currency } = useSettings();
  const { updateSettings } = useDiaryActions();
  const [isPrompting, setIsPrompting] = useState(false);
  return (
    <>
      <SettingsRow
        task={task}
        icon="cash-outline"
        label="Currency symbol"
        value={currency}
        onPress={() => setIsPrompting(true)}
      />
      {isPrompting && (
        <PromptDialog
          title="Currency symbol"
          message="Prices get the new symbol. They aren't converted."
          label="Symbol"
          initialText={currency}
          presets={CURRENCY_PRESETS}
          inputProps={{ autoCapitalize: "none" }}
          schema={settingsSchema.shape.currency}
          submitLabel="Save"
          onSubmit={(symbol) => updateSettings({ currency: symbol })}
          onClose={() => setIsPrompting(false)}
        />
      )}
    </>
  );
};

export const StaleDaysRow = ({ task }: SettingsTaskProps): ReactNode => {
  const { staleDays } = useSettings();
  const { updateSettings } = useDiaryActions();
  const [isPrompting, setIsPrompting] = useState(false);
  return (
    <>
      <SettingsRow
        task={task}
        icon="hourglass-outline"
        label="Not worn recently"
        value={`After ${staleDays} days`}
        onPress={() => setIsPrompting(true)}
      />
      {isPrompting && (
        <PromptDialog
          title="Not worn recently"
          message="A fragrance you own is suggested again after this many days without a wear."
          label="Days"
          initialText={String(staleDays)}
          presets={STALE_DAYS_PRESETS}
          inputProps={{ inputMode: "numeric" }}
          schema={staleDaysInputSchema}
          submitLabel="Save"
          onSubmit={(dayCount) => updateSettings({ staleDays: dayCount })}
          onClose={() => setIsPrompting(false)}
        />
      )}
    </>
  );
};
