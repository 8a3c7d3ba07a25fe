import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  scanner: {
    reason: '识别编码需要使用相机，画面不会被保存或上传。',
    deniedTitle: '相机权限未开启',
    deniedMessage: '请改为手动输入，或到设置中开启相机权限。',
    failedTitle: '无法启动扫码',
    failedMessage: '请关闭其他正在使用相机的应用后重试，或改为手动输入。',
    allow: '允许使用相机',
    openSettings: '打开设置',
    torchOn: '打开手电筒',
    torchOff: '关闭手电筒',
    drug: { title: '扫描药品包装', hint: '将包装上的二维码或条形码放入框内。' },
    invite: { title: '扫描邀请二维码', hint: '将邀请二维码放入框内。', typeInstead: '输入邀请码' },
  },
};
