import {NO_ZOOM, panZoom, scaleZoom} from '../../src/domain/zoom.js';

const LAYOUT = {image: {width: 1200, height: 900}, viewport: {width: 400, height: 800}};

test('zooming keeps the focal point in place', () => {
  const zoom = scaleZoom(NO_ZOOM, {scaleChange: 2, focalX: 300, focalY: 400}, LAYOUT);

  expect(zoom).toEqual({scale: 2, x: -100, y: 0});
});

test('zooming out ends at the fitted, centred image', () => {
  const zoom = scaleZoom(
    {scale: 3, x: 150, y: 20},
    {scaleChange: 0.1, focalX: 0, focalY: 0},
    LAYOUT,
  );

  expect(zoom).toEqual(NO_ZOOM);
});

test('panning stops at the edges of the image', () => {
  const zoom = panZoom({scale: 4, x: 0, y: 0}, {changeX: 5000, changeY: -5000}, LAYOUT);

  expect(zoom).toEqual({scale: 4, x: 600, y: -200});
});
