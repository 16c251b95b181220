import { useNavigation } from "@react-navigation/native";
import { revalidateLogic } from "@tanstack/react-form";
import { type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";

import { useAppForm } from "@/components/form/appForm";
import { DiscardGuard } from "@/components/form/discardGuard";
import { EditorLayout, type EditorLayoutHandle } from "@/components/form/editorLayout";
import { useSingleSave } from "@/components/form/useSingleSave";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { RatingRow } from "@/components/wear/ratingRow";
import { RatingsCard } from "@/components/wear/ratingsCard";
import { createWearInputSchema } from "@/domain/input/wearInput";
import { areSlotsValid, type RatingKey, type WearDetails } from "@/domain/model/wear";
import { formatShortDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";
import { useDiaryActions } from "@/store/hooks";

import { DateField } from "./dateField";
import { DeleteWearButton } from "./deleteWearButton";
import { SlotsField } from "./slotsField";
import { TagField } from "./tagField";
import { WeatherField } from "./weatherField";

const RATING_HINTS: Record<RatingKey, string> = {
  longevity: "How long it lasted",
  projection: "How far it reached",
  sillage: "The trail it left",
  overall: "How it performed",
};

interface WearFormProps {
  /** Undefined for a new wear. */
  wearId: string | undefined;
  initialDetails: WearDetails;
  today: LocalDate;
}

export const WearForm = ({ wearId, initialDetails, today }: WearFormProps): ReactNode => {
  const { createWear, updateWear } = useDiaryActions();
  const navigation = useNavigation();
  const { saveOnce, hasSaved } = useSingleSave();
  const layoutRef = useRef<EditorLayoutHandle>(null);
  const noteRef = useRef<TextInput>(null);
  const schema = createWearInputSchema(today, initialDetails.date);

  const saveWear = (details: WearDetails): void => {
    if (wearId === undefined) {
      createWear(details);
      showToast({
        message: `Logged for ${details.date === today ? "today" : formatShortDate(details.date, today)}`,
      });
    } else {
      updateWear(wearId, details);
    }
  };

  const form = useAppForm({
    defaultValues: initialDetails,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      saveOnce(
        () => saveWear(schema.parse(value)),
        () => navigation.goBack(),
      ),
    onSubmitInvalid: () => layoutRef.current?.revealInput(noteRef.current),
  });

  const saveButton = (
    <form.Subscribe selector={(state) => areSlotsValid(state.values.slots)}>
      {(canSave) => (
        <Button label="Save" disabled={!canSave} onPress={() => void form.handleSubmit()} />
      )}
    </form.Subscribe>
  );

  return (
    <form.AppForm>
      <EditorLayout ref={layoutRef} saveButton={saveButton}>
        <form.AppField name="date">
          {(field) => (
            <DateField date={field.state.value} today={today} onChange={field.handleChange} />
          )}
        </form.AppField>
        <form.AppField name="slots">
          {(field) => <SlotsField slots={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <Section title="Performance" hint="Now or later">
          <RatingsCard
            renderRow={(ratingKey) => (
              <form.AppField name={ratingKey}>
                {(field) => (
                  <RatingRow
                    ratingKey={ratingKey}
                    hint={RATING_HINTS[ratingKey]}
                    rating={field.state.value}
                    onChange={field.handleChange}
                  />
                )}
              </form.AppField>
            )}
          />
        </Section>
        <form.AppField name="occasion">
          {(field) => (
            <TagField
              tagKey="occasion"
              selectedTag={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="weather">
          {(field) => (
            <WeatherField selectedWeather={field.state.value} onChange={field.handleChange} />
          )}
        </form.AppField>
        <form.AppField name="mood">
          {(field) => (
            <TagField tagKey="mood" selectedTag={field.state.value} onChange={field.handleChange} />
          )}
        </form.AppField>
        <Section title="Note">
          <form.AppField name="note">
            {(field) => (
              <field.NoteField
                ref={noteRef}
                aria-label="Note"
                placeholder="How did it open and dry down?"
              />
            )}
          </form.AppField>
        </Section>
        {wearId !== undefined && <DeleteWearButton wearId={wearId} />}
      </EditorLayout>
      <DiscardGuard hasSaved={hasSaved} />
    </form.AppForm>
  );
};
