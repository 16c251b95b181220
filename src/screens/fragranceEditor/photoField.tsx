import { useSelector } from "@tanstack/react-store";
import { openSettings } from "expo-linking";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { useExclusiveTask } from "@/components/ui/useExclusiveTask";
import type { PhotoSource } from "@/store/actions/photoActions";
import { useDiaryActions } from "@/store/hooks";

import { PhotoPreview } from "./photoPreview";
import type { FragranceEditor } from "./useFragranceEditor";

const FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: "Couldn't take a photo. Try choosing one instead.",
  library: "Couldn't use that photo. Try another one.",
};

interface PhotoFieldProps extends Pick<FragranceEditor, "form"> {
  fragranceId: string;
}

export const PhotoField = ({ form, fragranceId }: PhotoFieldProps): ReactNode => {
  const { pickPhoto, discardStagedPhoto } = useDiaryActions();
  const { runningTaskName, startTask } = useExclusiveTask<PhotoSource>();
  const photo = useSelector(form.store, (state) => state.values.photo);
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const isBusy = runningTaskName !== null;

  // Saving copies a staged photo, so its file is unused once it is replaced or the editor closes.
  useEffect(() => () => discardStagedPhoto(photo), [photo, discardStagedPhoto]);

  const startPicking = (source: PhotoSource): void =>
    startTask(source, FAILURE_MESSAGES[source], async () => {
      const result = await pickPhoto(source);
      setIsAccessDenied(result.status === "denied");
      if (result.status === "picked") {
        form.setFieldValue("photo", { kind: "staged", fileUri: result.uri });
      }
    });

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <form.AppField name="photo">
          {() => (
            <PhotoPreview
              form={form}
              fragranceId={fragranceId}
              photo={photo}
              onPress={() => startPicking("library")}
            />
          )}
        </form.AppField>
        <View className="items-start">
          <Chip
            icon="camera-outline"
            label="Take photo"
            disabled={isBusy}
            onPress={() => startPicking("camera")}
          />
          <Chip
            icon="image-outline"
            label="Choose photo"
            disabled={isBusy}
            onPress={() => startPicking("library")}
          />
          {photo.kind !== "none" && (
            <Chip
              icon="trash-outline"
              label="Remove photo"
              disabled={isBusy}
              onPress={() => form.setFieldValue("photo", { kind: "none" })}
            />
          )}
        </View>
      </View>
      {isAccessDenied && (
        <Notice icon="lock-closed-outline" message="Allow photo access in system settings">
          <Button
            label="Open Settings"
            variant="outline"
            className="bg-card"
            onPress={() => void openSettings()}
          />
        </Notice>
      )}
    </View>
  );
};
