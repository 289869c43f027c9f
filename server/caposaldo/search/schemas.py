from caposaldo.core.schemas import CamelModel


class AddressResult(CamelModel):
    label: str
    longitude: float
    latitude: float
