import AlbumDetailScreen from './AlbumDetailScreen.jsx';
import AlbumFormScreen from './AlbumFormScreen.jsx';
import CaptionFormScreen from './CaptionFormScreen.jsx';
import ImageViewerScreen from './ImageViewerScreen.jsx';

export default {
  AlbumDetail: AlbumDetailScreen,
  AlbumForm: AlbumFormScreen,
  CaptionForm: CaptionFormScreen,
  ImageViewer: ImageViewerScreen,
};
