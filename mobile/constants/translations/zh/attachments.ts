import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  video: {
    label: '视频',
    hint: '可添加一段，最长 {{limit}} 秒。',
    record: '拍摄视频',
    choose: '选择视频',
    remove: '移除视频',
    play: '播放视频',
    share: '分享视频',
    compressing: '正在压缩视频',
    percent: '{{percent}}%',
    loading: '正在加载视频。刚添加的视频可能还在上传。',
    offline: '当前离线。视频尚未下载到本机，联网后即可播放。',
    unplayable: '本机无法播放此视频，可分享到其他应用打开。',
    shareFailed: '视频分享失败，请重试。',
    premium: {
      add: '开通高级版，添加视频',
      title: '视频是高级版功能',
      message: '把一到医院就不出现的跛行、咳嗽拍给兽医看。已填写的内容会为你保留。',
      confirm: '了解高级版',
    },
    problems: {
      cameraDenied: '相机权限未开启。请在设置中开启，或改为选择视频。',
      tooLong: '视频超过了 {{limit}} 秒。请先在相册中剪辑，再重新选择。',
      unreadable: '本机无法转换这个文件，请换一段视频。',
    },
  },
  documents: {
    label: '文件',
    hint: '最多 {{limit}} 个 PDF，例如化验单。',
    attach: '添加 PDF',
    untitled: '文件',
    open: '打开 PDF：{{title}}',
    remove: '移除 PDF：{{title}}',
    openFailed: '无法打开 PDF，请检查网络后重试。',
    problems: {
      tooLarge: '这个 PDF 超过了 {{limit}} MB，请选择较小的文件。',
      unreadable: '这个文件不是 PDF，请重新选择。',
    },
  },
};
