import { zodResolver } from '@hookform/resolvers/zod';
import { useReducer, useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorText } from '@/api/errors';
import type { Device, DeviceType, Schemas } from '@/api/types';
import { Button, IconButton } from '@/components/Button';
import { useCardStyle } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showErrorToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { goBack } from '@/lib/navigation';
import type { MapController } from '@/services/map/types';
import { useIsOnline } from '@/stores/connectivity';

import { CenterButtons } from './CenterButtons';
import { EditorLayout } from './EditorLayout';
import { FenceFields } from './FenceFields';
import { buildFenceRequest, fenceFormSchema, getFormValues } from './fenceForm';
import { createOutline, getVertices, parseOutline, type Fence, type Outline } from './outline';
import { findOutlineError, OUTLINE_ERROR_TEXTS } from './outlineError';
import { getMapHint, OutlineMap } from './OutlineMap';
import { createOutlineState, reduceOutline } from './outlineReducer';
import { RadiusStepper } from './RadiusStepper';
import { FENCE_WORDING, getFenceErrorTexts } from './wording';

const DEFAULT_RADII_M: Record<DeviceType, number> = { vehicle: 300, watch: 200, pet: 100 };
const SHAPE_OPTIONS = [
  { value: 'circle', label: 'Circle' },
  { value: 'polygon', label: 'Polygon' },
  { value: 'rect', label: 'Rectangle' },
] as const;

interface Props {
  device: Device;
  /** Absent for a new fence. */
  fence?: Fence;
  onSave: (request: Schemas['FenceCreate']) => Promise<unknown>;
  onDelete?: () => Promise<unknown>;
}

function getInitialOutline({ type, lastPosition }: Device, fence?: Fence): Outline {
  return fence ? parseOutline(fence) : createOutline('circle', lastPosition, DEFAULT_RADII_M[type]);
}

export function FenceEditor({ device, fence, onSave, onDelete }: Props): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const cardStyle = useCardStyle();
  const mapRef = useRef<MapController>(null);
  const [state, dispatch] = useReducer(reduceOutline, getInitialOutline(device, fence), createOutlineState);
  const form = useForm({ resolver: zodResolver(fenceFormSchema), defaultValues: getFormValues(fence) });
  const { isDirty, isSubmitted, isSubmitting, errors } = form.formState;
  const { outline, history, selectedIndex } = state;
  const releaseGuard = useDiscardGuard(isDirty || history.length > 0);
  const { noun } = FENCE_WORDING[device.type];

  const outlineError = findOutlineError(outline);
  const isMisdrawn = outlineError === 'selfIntersecting' || outlineError === 'tooSmall';
  const outlineErrorText = outlineError && (isMisdrawn || isSubmitted) ? OUTLINE_ERROR_TEXTS[outlineError] : undefined;

  function closeEditor(): void {
    releaseGuard();
    goBack();
  }

  const saveFence = form.handleSubmit(async (values) => {
    if (outlineError) return;
    await onSave(buildFenceRequest(values, outline)).then(closeEditor, (error) =>
      form.setError('root', { message: getErrorText(error, getFenceErrorTexts(device.type)) }),
    );
  });

  async function deleteFence(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${fence?.name}?`,
      message: `You won't get alarms for this ${noun} any more. Its past alarms stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onDelete?.().then(closeEditor, (error) => showErrorToast(error));
  }

  function setRadius(radiusM: number): void {
    dispatch({ type: 'setRadius', radiusM });
    mapRef.current?.fitCoordinates(getVertices({ ...outline, radiusM }));
  }

  return (
    <EditorLayout
      map={<OutlineMap mapRef={mapRef} device={device} state={state} dispatch={dispatch} isInvalid={isMisdrawn} />}
      hint={getMapHint(state)}
      action={
        <IconButton
          icon="arrow-undo"
          label="Undo"
          isDisabled={history.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
      }
      mapButtons={
        outline.shape === 'polygon' && selectedIndex !== null ? (
          <Button
            variant="secondary"
            icon="remove-circle-outline"
            label={`Remove point ${selectedIndex + 1}`}
            onPress={() => dispatch({ type: 'removeSelectedPoint' })}
            style={cardStyle}
          />
        ) : (
          <CenterButtons device={device} mapRef={mapRef} />
        )
      }
      panelHeight="54%"
      errorText={outlineErrorText ?? errors.days?.message ?? errors.root?.message}
      saveButton={<Button label={`Save ${noun}`} onPress={saveFence} isLoading={isSubmitting} isDisabled={!isOnline} />}
      deleteButton={
        onDelete && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`Delete ${noun}`}
            isDisabled={!isOnline}
            onPress={deleteFence}
          />
        )
      }
    >
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={outline.shape}
        onChange={(shape) => dispatch({ type: 'selectShape', shape })}
      />
      {outline.shape === 'circle' && <RadiusStepper radiusM={outline.radiusM} onChange={setRadius} />}
      <FenceFields device={device} control={form.control} />
    </EditorLayout>
  );
}
