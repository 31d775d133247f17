from typing import Annotated, Literal

from pydantic import StringConstraints

from santaku.schemas import ApiModel

DevicePlatform = Literal["ios", "android"]


class DeviceRegistration(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
    platform: DevicePlatform
