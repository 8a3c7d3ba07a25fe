import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  recovery: {
    newerStore: {
      title: '请更新 Pawmanac',
      message: '你的日记由更新版本的应用保存，内容未作任何改动。更新应用后即可打开。',
    },
    unreadableStore: {
      title: '无法打开日记',
      message: '本机存储空间已满或没有响应。请清理一些空间后重试。',
    },
    failingStore: {
      status: '存储已满',
      explanation: '本机存储空间已满或没有响应，同步已暂停。请清理一些空间。',
    },
    suspendedPet: {
      title: '请主人重新邀请你照顾{{name}}',
      message: '服务器已恢复到你加入之前的备份。你的记录仍保存在本机，重新加入后会自动上传。',
      remove: '从本机移除',
      removeTitle: '从本机移除{{name}}？',
      removeMessage: '仅保存在本机的记录将无法找回。',
      removeConfirm: '移除',
    },
    previousDiary: {
      title: '要迁入原来的日记吗？',
      message: '本机还保存着你用 {{email}} 记下的日记。服务器上已没有原来的账号，因此为你新建了一个。',
      transfer: '迁入日记',
      transferred: '日记已找回。',
      discard: '删除旧日记',
      discardTitle: '删除旧日记？',
      discardMessage: '它仅保存在本机，删除后无法找回。',
    },
  },
};
