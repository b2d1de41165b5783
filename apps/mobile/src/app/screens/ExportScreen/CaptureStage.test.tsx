import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';
import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { capture } from '../../../infrastructures/printing/capture';
import { ServicesProvider } from '../../contexts/services';
import { CaptureStage } from './CaptureStage';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'picture') }));

const data = buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 1]] });
const version = { name: 'Spring', lessons: [buildLesson(data, 'q0', 0, 1)] };
const services = { printing: { capture }, device: { start: () => undefined } };

it.each([1, 2, 2.625, 3, 3.5])('captures a whole page 2,400 pixels wide on a screen of density %d', async (density) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  const onMounted = jest.fn();
  render(
    <ServicesProvider services={services}>
      <CaptureStage
        source={{ data, version, type: 'class', validFrom: '' }}
        page={{ title: '7A', holderId: '7A' }}
        onMounted={onMounted}
      />
    </ServicesProvider>,
  );
  for (const words of ['School', '7A', 'Spring', 'Mon', '08:00–08:45', 'Maths', 'Teacher 1']) {
    expect(screen.getByText(words, { includeHiddenElements: true }).props.allowFontScaling).toBe(false);
  }

  const [[view]] = onMounted.mock.calls;
  expect(view.props.collapsable).toBe(false);
  expect(StyleSheet.flatten(view.props.style).width * density).toBeCloseTo(2400);
  expect(await capture.toJpeg(view)).toBe('picture');
  expect(captureRef.mock.lastCall[1]).toEqual({
    format: 'jpg',
    quality: 0.8,
    result: 'base64',
    useRenderInContext: true,
  });
});
